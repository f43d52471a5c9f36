<resources>
    <string name="app_name">Health Care Tracking</string>
</resources>
