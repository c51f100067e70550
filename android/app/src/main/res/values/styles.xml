<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/app_primary</item>
        <!-- Tints the text cursor, the selection handles and dialog buttons. -->
        <item name="colorAccent">@color/app_primary</item>
        <item name="android:textColorHighlight">@color/app_text_selection</item>
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <!-- Android 12 and later draw the launcher icon on windowSplashScreenBackground; earlier versions draw windowBackground. -->
    <style name="BaseLaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/app_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="LaunchTheme" parent="BaseLaunchTheme" />
</resources>
