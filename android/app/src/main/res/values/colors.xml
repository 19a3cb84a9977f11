<resources>
    <color name="accent">#5558E3</color>
    <color name="bootsplash_background">#6265F0</color>
    <color name="ic_launcher_background">#6265F0</color>
    <color name="window_background">#F8FAFC</color>
</resources>
