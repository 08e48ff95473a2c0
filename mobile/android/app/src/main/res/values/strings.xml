<resources>
    <string name="app_name">Wayprint</string>
</resources>
