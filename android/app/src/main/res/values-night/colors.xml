<resources>
    <color name="page">#141318</color>
    <color name="accent">#B39BFF</color>
</resources>
