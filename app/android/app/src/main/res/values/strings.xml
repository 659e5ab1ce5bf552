<resources>
    <string name="app_name">Group Fitness</string>
</resources>
