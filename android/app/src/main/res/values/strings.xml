<resources>
    <string name="app_name">Forkmark</string>
</resources>
