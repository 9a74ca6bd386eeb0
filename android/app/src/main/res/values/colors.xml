<resources>
    <color name="accent">#6b2d5c</color>
    <color name="page">#fbf8f6</color>
    <color name="bootsplash_background">#4a2044</color>
</resources>
