<resources>
    <string name="app_name">Pelota</string>
</resources>
