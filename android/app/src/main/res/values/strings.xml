<resources>
    <string name="app_name">TwoDown</string>
</resources>
