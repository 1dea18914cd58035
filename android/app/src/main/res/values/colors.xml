<resources>
    <color name="accent">#5243C9</color>
    <color name="page_background">#F9FAFB</color>
</resources>
