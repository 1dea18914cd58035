from damla.core.codes import CROCKFORD_ALPHABET, generate_code, normalize_code


def test_generated_code_has_requested_length_and_crockford_characters():
    code = generate_code(200)

    assert len(code) == 200
    assert set(code) <= set(CROCKFORD_ALPHABET)


def test_normalizing_keeps_every_crockford_character():
    assert normalize_code(CROCKFORD_ALPHABET) == CROCKFORD_ALPHABET


def test_normalizing_ignores_case_separators_and_confusable_letters():
    assert normalize_code(" ab-Oo Iİl٧ ") == "AB001117"
