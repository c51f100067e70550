<resources>
    <string name="app_name">Streitwerk</string>
</resources>
