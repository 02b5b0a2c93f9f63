<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#0A2885</color>
    <color name="primary">#0A2885</color>
</resources>
