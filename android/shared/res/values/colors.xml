<resources>
    <color name="blood">#C81E3A</color>
    <color name="brand">#5B4DFF</color>
</resources>
