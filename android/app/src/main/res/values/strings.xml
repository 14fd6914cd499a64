<resources>
    <string name="app_name">Leeway</string>
</resources>
