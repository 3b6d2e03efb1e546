<resources>
    <color name="violet">#6200EE</color>
    <color name="accent">#6200EE</color>
    <color name="page">#F8F8F8</color>
</resources>
