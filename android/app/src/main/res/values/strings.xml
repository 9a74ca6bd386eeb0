<resources>
    <string name="app_name">Scentiform</string>
</resources>
