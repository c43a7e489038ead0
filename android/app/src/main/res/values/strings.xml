<resources>
    <string name="app_name">Cable Manager</string>
</resources>
