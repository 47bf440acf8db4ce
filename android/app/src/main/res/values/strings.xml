<resources>
    <string name="app_name">Rotacell</string>
</resources>
