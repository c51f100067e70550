<?xml version="1.0" encoding="utf-8"?>
<!-- These values mirror the light theme in src/context/theme/colors.ts. -->
<resources>
    <color name="app_background">#F6F4EF</color>
    <color name="app_primary">#1B3A63</color>
    <color name="app_text_selection">#4D1B3A63</color>
</resources>
