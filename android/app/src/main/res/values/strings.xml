<resources>
    <string name="app_name">Damla</string>
</resources>
