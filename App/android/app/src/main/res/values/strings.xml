<resources>
    <string name="app_name">Shelftally</string>
</resources>
