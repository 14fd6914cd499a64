{% load i18n %}
{% blocktranslate with count=snapshot.submission_count %}{{ count }} submissions{% endblocktranslate %} ·
{% blocktranslate with date=snapshot.created_on %}Created {{ date }}{% endblocktranslate %}
