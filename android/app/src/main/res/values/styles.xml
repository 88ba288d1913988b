<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colours the date dialog, alert buttons and the text cursor. -->
        <item name="colorAccent">@color/app_primary</item>
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <!-- Android 12 and later draw the adaptive icon instead of the window background. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/app_background</item>
    </style>

</resources>
