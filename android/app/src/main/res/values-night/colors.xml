<resources>
    <color name="accent">#8B95F9</color>
    <color name="window_background">#0F172A</color>
</resources>
