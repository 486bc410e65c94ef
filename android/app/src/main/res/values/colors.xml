<resources>
    <color name="accent">#B5451F</color>
    <color name="bootsplash_background">#111111</color>
    <color name="primary">#111111</color>
</resources>
