<resources>
    <color name="accent">#BB86FC</color>
    <color name="page">#0F0F0F</color>
</resources>
