# Django's British format abbreviates the month, unlike its German one.
DATE_FORMAT = "j F Y"
