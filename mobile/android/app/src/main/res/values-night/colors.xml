<!-- Mirrors src/shared/theme/palettes.ts. -->
<resources>
    <color name="page">#1C1410</color>
    <color name="action">#F5AC80</color>
</resources>
