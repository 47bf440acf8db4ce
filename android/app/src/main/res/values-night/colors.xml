<resources>
    <color name="accent">#D4B06A</color>
</resources>
