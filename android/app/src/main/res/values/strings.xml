<resources>
    <string name="app_name">Dewmark</string>
</resources>
