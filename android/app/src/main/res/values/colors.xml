<resources>
    <color name="app_background">#F6F8FA</color>
    <color name="app_primary">#0F7B45</color>
    <color name="icon_background">#0F7B45</color>
</resources>
