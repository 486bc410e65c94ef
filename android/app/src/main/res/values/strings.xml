<resources>
    <string name="app_name">Lentur</string>
</resources>
