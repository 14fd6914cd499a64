<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0E1A1A</color>
    <color name="primary">#8FD6C5</color>
</resources>
