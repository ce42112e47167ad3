<resources>
    <string name="app_name">Trimspan</string>
</resources>
