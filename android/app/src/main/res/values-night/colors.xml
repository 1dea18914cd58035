<resources>
    <color name="accent">#B3ABFF</color>
    <color name="page_background">#0B0F1A</color>
</resources>
