<?xml version="1.0" encoding="utf-8"?>
<!-- These values mirror the dark theme in src/context/theme/colors.ts. -->
<resources>
    <color name="app_background">#0E131B</color>
    <color name="app_primary">#A9C7F5</color>
    <color name="app_text_selection">#4DA9C7F5</color>
</resources>
