<resources>
    <color name="accent">#3FC592</color>
    <color name="window_background">#14171A</color>
</resources>
