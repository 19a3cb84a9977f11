<resources>
    <string name="app_name">Stowline</string>
</resources>
