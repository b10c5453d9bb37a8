<resources>
    <string name="app_name">Sales Portal</string>
</resources>
