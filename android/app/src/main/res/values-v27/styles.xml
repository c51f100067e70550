<?xml version="1.0" encoding="utf-8"?>
<resources>

    <!-- A light navigation bar needs dark buttons, which a theme can request from API level 27. -->
    <style name="LaunchTheme" parent="BaseLaunchTheme">
        <item name="android:navigationBarColor">@color/app_background</item>
        <item name="android:windowLightNavigationBar">@bool/is_light_theme</item>
    </style>
</resources>
