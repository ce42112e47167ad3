<resources>
    <color name="page">#F6F5F8</color>
    <color name="accent">#6D3FD6</color>
    <color name="icon_background">#6D3FD6</color>
</resources>
