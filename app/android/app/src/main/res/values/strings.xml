<resources>
    <string name="app_name">HealthCareTracking</string>
</resources>
