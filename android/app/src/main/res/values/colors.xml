<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F7F3EC</color>
    <color name="primary">#14524C</color>
    <color name="icon_background">#14524C</color>
</resources>
