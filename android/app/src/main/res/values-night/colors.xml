<resources>
    <color name="app_background">#121212</color>
    <color name="app_primary">#34D27B</color>
</resources>
