<resources>
    <string name="app_name">بوابة المبيعات</string>
</resources>
