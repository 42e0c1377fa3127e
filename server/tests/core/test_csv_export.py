from decimal import Decimal

from shiftbell.core.csv_export import CsvFormat, encode_csv


def test_csv_starts_with_a_byte_order_mark():
    assert encode_csv(["Name"], [["Lucía"]]) == "\ufeffName\r\nLucía\r\n".encode()


def test_text_that_looks_like_a_formula_is_escaped():
    assert encode_csv(["Name"], [["=1+1"]]).endswith(b"'=1+1\r\n")


def test_negative_number_is_not_escaped():
    assert encode_csv(["Reading"], [[Decimal("-18.5")]]).endswith(b"\n-18.5\r\n")


def test_semicolon_format_uses_decimal_commas():
    content = encode_csv(["Name", "Hours"], [["Sam", Decimal("7.50")]], CsvFormat.SEMICOLON)

    assert content.endswith(b"Sam;7,50\r\n")
