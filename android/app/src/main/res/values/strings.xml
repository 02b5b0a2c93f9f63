<resources>
    <string name="app_name">Ritpas</string>
</resources>
