<resources>
    <color name="accent">#7A6020</color>
    <color name="launch_background">#141414</color>
</resources>
