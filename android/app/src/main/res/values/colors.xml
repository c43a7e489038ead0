<resources>
    <color name="cobalt">#0B2E8A</color>
</resources>
