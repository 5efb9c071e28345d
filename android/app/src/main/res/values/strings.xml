<resources>
    <string name="app_name">Two Down</string>
</resources>
