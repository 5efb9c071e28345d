import pytest


@pytest.mark.parametrize(
    ("path", "title"), [("/terms", "Terms of use"), ("/privacy", "Privacy policy")]
)
async def test_page_needs_no_token(client, path, title):
    response = await client.get(path)

    assert response.status_code == 200
    assert f"<h1>{title}</h1>" in response.text


@pytest.mark.parametrize("path", ["/terms", "/privacy"])
async def test_page_names_the_operator_as_text(client, settings, path):
    settings.operator_name = "Tee & <Green>"
    settings.operator_email = "help@twodown.test"

    html = (await client.get(path)).text

    assert "Tee &amp; &lt;Green&gt;" in html
    assert "mailto:help@twodown.test" in html
