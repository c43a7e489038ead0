<resources>
    <string name="app_name">CableManager</string>
</resources>
