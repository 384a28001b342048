<resources>
    <string name="app_name">Akuru Dhoni</string>
</resources>
