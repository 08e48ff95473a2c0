<resources>
    <color name="accent">#08805A</color>
    <color name="icon_background">#08805A</color>
    <color name="window_background">#EEF2F0</color>
</resources>
