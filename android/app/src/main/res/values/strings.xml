<resources>
    <string name="app_name">Ohmstretch</string>
</resources>
