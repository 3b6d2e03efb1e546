<resources>
    <string name="app_name">Stakeboat</string>
</resources>
