<resources>
    <string name="app_name" translatable="false">Sunsill</string>
</resources>
